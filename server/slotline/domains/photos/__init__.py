"""Resource photos: image processing, file storage and routes."""
