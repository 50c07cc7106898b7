"""The Celery worker and its periodic jobs."""
