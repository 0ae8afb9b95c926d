import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from stillmere_api.ai.language_model import LanguageModel
from stillmere_api.clock import Clock, get_current_time
from stillmere_api.jobs.scheduler import create_scheduler
from stillmere_api.mailer import Mailer
from stillmere_api.media.library import MediaLibrary
from stillmere_api.middleware.body_limit import BodyLimitMiddleware
from stillmere_api.middleware.cache_control import NoStoreMiddleware
from stillmere_api.middleware.error_responses import add_exception_handlers
from stillmere_api.middleware.unhandled_errors import UnhandledErrorMiddleware
from stillmere_api.routes.router import api_router
from stillmere_api.services.container import create_services
from stillmere_api.settings import Settings


def create_base_app(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and middleware without services, which suffices for the OpenAPI file."""
    # At DEBUG, sse-starlette logs every event, and therefore the text of every reply.
    logging.getLogger("sse_starlette").setLevel(logging.INFO)
    app = FastAPI(
        title="Stillmere API",
        version=version("stillmere-api"),
        lifespan=lifespan,
        # These pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        # Telemetry logs contain exception messages, and therefore request values.
        telemetry={"logs": False},
    )
    app.include_router(api_router)
    add_exception_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app


def create_app(
    settings: Settings,
    language_model: LanguageModel,
    mailer: Mailer,
    clock: Clock = get_current_time,
) -> FastAPI:
    services = create_services(settings, language_model, mailer, clock)

    @asynccontextmanager
    async def manage_resources(_: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(services.database, clock)
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            await language_model.aclose()
            await services.database.engine.dispose()

    app = create_base_app(manage_resources)
    app.state.services = services
    app.state.media_library = MediaLibrary(settings.media_directory)
    return app
