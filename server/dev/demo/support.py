from dev.demo.context import DemoContext


def seed_support(demo: DemoContext) -> None:
    pass
