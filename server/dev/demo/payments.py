from dev.demo.context import DemoContext


def seed_payments(demo: DemoContext) -> None:
    pass
