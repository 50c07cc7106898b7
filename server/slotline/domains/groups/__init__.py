"""Named sets of users, by which resources are limited and usage is reported."""
