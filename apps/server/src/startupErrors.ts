import pg from "pg";

type SystemError = Error & { code?: string; syscall?: string; port?: number };

/** One line that names the cause and its fix. It never includes the password. */
export function describeStartupError(cause: unknown, databaseUrl: string | undefined): string {
  const error = cause as SystemError;
  if (error.syscall === "listen") {
    return `port ${error.port} is unavailable (${error.code}). Stop the process that uses it, or set PORT.`;
  }
  if (error.code === "ERR_INVALID_URL") {
    return "DATABASE_URL is not a valid URL. Use postgres://user:password@host:5432/database, with special characters percent-encoded.";
  }

  const { host, port, user, database } = new pg.Client({ connectionString: databaseUrl });
  if (error.code === "28P01" || error.message.includes("client password must be")) {
    return `PostgreSQL needs the right password for role "${user}". Set DATABASE_URL=postgres://${user}:<password>@${host}:${port}/${database}; to create the role, run: sudo -u postgres createuser --createdb --createrole --pwprompt ${user}`;
  }
  switch (error.code) {
    case "ECONNREFUSED":
    case "ENOTFOUND":
    case "EAI_AGAIN":
    case "ETIMEDOUT":
      return `PostgreSQL is unreachable at ${host}:${port}. Start it, or set DATABASE_URL to a running server.`;
    case "28000":
      return `PostgreSQL refused the connection (${error.message}). Set DATABASE_URL to an existing role, or run: sudo -u postgres createuser --createdb --createrole ${user}`;
    case "3D000":
      return `database "${database}" does not exist. Run: createdb --template=template0 --encoding=UTF8 ${database}`;
    case "42501":
      return `role "${user}" lacks a privilege (${error.message}). It must own database "${database}"; as a superuser, run: ALTER ROLE "${user}" CREATEDB CREATEROLE, and if the role rubrica_tenant exists, GRANT rubrica_tenant TO "${user}"`;
    default:
      return error.message;
  }
}
