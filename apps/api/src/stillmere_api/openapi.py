"""Prints the OpenAPI document: `python -m stillmere_api.openapi`. It needs no settings."""

import json
import sys

from stillmere_api.app import create_base_app

if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_base_app().openapi(), indent=2) + "\n")
