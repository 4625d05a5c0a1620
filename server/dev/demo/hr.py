from dev.demo.context import DemoContext


def seed_hr(demo: DemoContext) -> None:
    pass
