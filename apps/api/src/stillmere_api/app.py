from importlib.metadata import version

from fastapi import FastAPI

from stillmere_api.routes.router import api_router


def create_base_app() -> FastAPI:
    app = FastAPI(title="Stillmere API", version=version("stillmere-api"))
    app.include_router(api_router)
    return app
