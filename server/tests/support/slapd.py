"""A real OpenLDAP server on the loopback interface, with StartTLS and ldaps://."""

import socket
import subprocess
from contextlib import ExitStack

import bonsai
import trustme
from pydantic import SecretStr

from tests.support.waiting import wait_until

BASE_DN = "dc=example,dc=test"
PEOPLE_DN = f"ou=people,{BASE_DN}"
ROOT_DN = f"cn=root,{BASE_DN}"
SERVICE_DN = f"cn=slotline,{BASE_DN}"
SERVICE_PASSWORD = "service password"
DIRECTORY_PASSWORD = "parolă din director"

# The Active Directory attributes that Slotline reads, with their real OIDs.
CONFIGURATION = f"""
include /etc/ldap/schema/core.schema
include /etc/ldap/schema/cosine.schema
include /etc/ldap/schema/inetorgperson.schema
attributetype (1.2.840.113556.1.4.2 NAME 'objectGUID' EQUALITY octetStringMatch
  SYNTAX 1.3.6.1.4.1.1466.115.121.1.40)
attributetype (1.2.840.113556.1.4.8 NAME 'userAccountControl' SYNTAX 1.3.6.1.4.1.1466.115.121.1.27)
attributetype (1.2.840.113556.1.4.159 NAME 'accountExpires' SYNTAX 1.3.6.1.4.1.1466.115.121.1.27)
attributetype (1.2.840.113556.1.4.221 NAME 'sAMAccountName' EQUALITY caseIgnoreMatch
  SYNTAX 1.3.6.1.4.1.1466.115.121.1.15)
modulepath /usr/lib/ldap
moduleload back_mdb
TLSCertificateFile server.pem
TLSCertificateKeyFile server.pem
allow bind_anon_dn
sizelimit 120
database mdb
directory .
dbnosync
suffix "{BASE_DN}"
rootdn "{ROOT_DN}"
rootpw root
access to attrs=userPassword by anonymous auth
access to * by dn.exact="{SERVICE_DN}" read
"""


class Slapd:
    def __init__(self, directory):
        self.directory = directory
        self.ca_file = directory / "ca.pem"
        authority = trustme.CA()
        authority.cert_pem.write_to_path(self.ca_file)
        certificate = authority.issue_cert("127.0.0.1")
        certificate.private_key_and_cert_chain_pem.write_to_path(directory / "server.pem")
        (directory / "slapd.conf").write_text(CONFIGURATION)
        with ExitStack() as stack:
            sockets = [
                stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(2)
            ]
            self.port, self.tls_port = (item.getsockname()[1] for item in sockets)
        self.url = f"ldap://127.0.0.1:{self.port}"
        self.tls_url = f"ldaps://127.0.0.1:{self.tls_port}"

    async def __aenter__(self):
        # With -d, slapd stays in the foreground.
        command = ["/usr/sbin/slapd", "-d0", "-f", "slapd.conf", "-h", f"{self.url} {self.tls_url}"]
        self.process = subprocess.Popen(command, cwd=self.directory)
        await wait_until(self.is_listening)
        self.add_entry(BASE_DN, objectClass=["dcObject", "organization"], o="Example", dc="example")
        self.add_entry(PEOPLE_DN, objectClass="organizationalUnit", ou="people")
        self.add_entry(
            SERVICE_DN, objectClass="person", sn="Service", userPassword=SERVICE_PASSWORD
        )
        return self

    async def __aexit__(self, *_exception_info):
        self.stop()

    def stop(self):
        self.process.kill()
        self.process.wait()

    def is_listening(self):
        assert self.process.poll() is None, "slapd exited"
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.tls_port)) == 0

    def get_settings(self):
        return {
            "ldap_url": self.url,
            "ldap_bind_dn": SERVICE_DN,
            "ldap_bind_password": SecretStr(SERVICE_PASSWORD),
            "ldap_base_dn": PEOPLE_DN,
            "ldap_ca_file": self.ca_file,
        }

    def connect(self):
        client = bonsai.LDAPClient(self.url)
        client.set_credentials("SIMPLE", user=ROOT_DN, password="root")
        return client.connect()

    def add_entry(self, dn, **attributes):
        entry = bonsai.LDAPEntry(dn)
        entry.update(attributes)
        with self.connect() as connection:
            connection.add(entry)

    def add_person(self, name, **attributes):
        """Add a person with DIRECTORY_PASSWORD, and return the entry's DN."""
        dn = f"cn={name},{PEOPLE_DN}"
        defaults = {
            "objectClass": ["inetOrgPerson", "extensibleObject"],
            "sn": name,
            "userPassword": DIRECTORY_PASSWORD,
        }
        self.add_entry(dn, **defaults | attributes)
        return dn

    def modify_entry(self, dn, **attributes):
        with self.connect() as connection:
            [entry] = connection.search(dn, bonsai.LDAPSearchScope.BASE)
            for name, value in attributes.items():
                entry.change_attribute(name, bonsai.LDAPModOp.REPLACE, value)
            entry.modify()

    def delete_entry(self, dn):
        with self.connect() as connection:
            connection.delete(dn)
