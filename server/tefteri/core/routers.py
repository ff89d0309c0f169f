from rest_framework.routers import SimpleRouter


def create_router() -> SimpleRouter:
    """Create a router whose paths have no trailing slash and use path converters, such as <uuid:pk>."""
    return SimpleRouter(trailing_slash=False, use_regex_path=False)
