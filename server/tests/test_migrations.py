from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from mizania.tables import metadata


def test_migrations_produce_the_schema_of_the_models(app):
    with app.state.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []
