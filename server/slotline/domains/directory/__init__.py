"""The organisation's LDAP directory or Active Directory. Nothing here touches the database."""
