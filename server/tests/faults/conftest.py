import pytest

from tests.faults.harness.deployment import Deployment
from tests.faults.harness.postgres import run_cluster


@pytest.fixture(scope="session")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture
def deployment(cluster, tmp_path):
    """The logs of its processes are in `tmp_path`."""
    with Deployment(cluster, tmp_path) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def shared_deployment(cluster, tmp_path_factory):
    with Deployment(cluster, tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment
