"""Assembles the FastAPI application."""

import asyncio

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from mizania.auth.socket_authorizer import SignInSocketAuthorizer
from mizania.core.database import create_database_engine, create_session_factory
from mizania.core.error_handlers import ErrorBody, register_error_handlers
from mizania.core.health import liveness_router, readiness_router
from mizania.core.middleware import register_middleware
from mizania.core.settings import Settings
from mizania.core.watchdog import DatabaseWatchdog
from mizania.events.sockets import SocketServer
from mizania.integrations import Integrations
from mizania.lifespan import run_background_work
from mizania.paybill.receiver import PaybillReceiver
from mizania.routers import ROUTERS


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = FastAPI(
        title="Mizania",
        version="1",
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=_get_operation_id,
        docs=None,
        lifespan=run_background_work,
    )
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    app.state.settings = settings
    app.state.mailer = integrations.mailer
    app.state.sms_gateway = integrations.sms_gateway
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    app.state.transaction_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.database_watchdog = DatabaseWatchdog(settings.database_url)
    app.state.paybill_receiver = PaybillReceiver(settings)
    app.state.socket_server = SocketServer(
        SignInSocketAuthorizer(settings, app.state.session_factory)
    )
    app.mount("/socket.io", app.state.socket_server.asgi_app)
    register_error_handlers(app)
    register_middleware(app)
    for router in (liveness_router, readiness_router, *ROUTERS):
        app.include_router(router)
    return app


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
