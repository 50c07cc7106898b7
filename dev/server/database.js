const fs = require('node:fs');
const os = require('node:os');
const pg = require('pg');

// Like psql, a URL without a host or user means the local socket and the current user.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const SOCKET_NAME = `.s.PGSQL.${process.env.PGPORT || pg.defaults.port}`;
pg.defaults.host =
  SOCKET_DIRECTORIES.find((directory) => fs.existsSync(`${directory}/${SOCKET_NAME}`)) ??
  'localhost';
pg.defaults.user = os.userInfo().username;

const INVALID_CATALOG_NAME = '3D000';

/** Runs one statement on its own connection and resolves with its rows. */
async function runQuery(databaseUrl, text, values) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** The URL of the database `name` on the server of DATABASE_URL, or on the local server. */
function getDatabaseUrl(name) {
  return replaceDatabaseName(process.env.DATABASE_URL || 'postgresql:///postgres', name);
}

function runMaintenanceStatement(databaseUrl, buildStatement) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const statement = buildStatement(pg.escapeIdentifier(name));
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) throw error;
    await runMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  }
}

function dropDatabase(databaseUrl) {
  return runMaintenanceStatement(
    databaseUrl,
    (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

module.exports = { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, runQuery };
