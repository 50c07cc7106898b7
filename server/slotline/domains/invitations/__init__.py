"""Invitations and password resets: links with which a user chooses a password."""
