from dev.demo.context import DemoContext


def seed_documents(demo: DemoContext) -> None:
    pass
