from tests.access.rules import declare_public_route

declare_public_route("GET /health", reason="returns no data")
declare_public_route("GET /ready", reason="returns no data")
