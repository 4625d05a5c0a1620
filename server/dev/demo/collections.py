from dev.demo.context import DemoContext


def seed_collections(demo: DemoContext) -> None:
    pass
