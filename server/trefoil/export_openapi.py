"""`python -m trefoil.export_openapi` prints the OpenAPI document."""

import json

from trefoil.application import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
