"""Resource photos: image processing and file storage."""
