from dev.demo.context import DemoContext


def seed_finance(demo: DemoContext) -> None:
    pass
