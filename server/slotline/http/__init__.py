"""FastAPI code shared by all routers."""
