from mizania.core.routing import create_router

router = create_router("auth")
