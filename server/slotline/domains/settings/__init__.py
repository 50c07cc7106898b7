"""Changes to the organisation's settings, which apply to every resource."""
