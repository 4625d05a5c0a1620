from dev.demo.context import DemoContext


def seed_lending(demo: DemoContext) -> None:
    pass
