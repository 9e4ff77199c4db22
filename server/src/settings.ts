export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  requestsPerMinute: number;
  trustedProxies: string;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  return {
    databaseUrl: readDatabaseUrl(env),
    host: env.HOST || '127.0.0.1',
    port: parseInteger('PORT', env.PORT || '3000', 0, 65_535),
    // A whole school shares one address, and its tablets find the network together.
    requestsPerMinute: parseInteger('RATE_LIMIT', env.RATE_LIMIT || '600', 1, 1_000_000),
    trustedProxies: env.TRUST_PROXY || 'loopback',
  };
}

export function readDatabaseUrl(env: NodeJS.ProcessEnv): string {
  const url = env.DATABASE_URL ?? '';
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Error(
      "Set DATABASE_URL to PostgreSQL's address, such as postgres://user:password@localhost/rebond",
    );
  }
  return url;
}

function parseInteger(name: string, text: string, min: number, max: number): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new Error(`${name} must be a whole number from ${min} to ${max}, not "${text}"`);
  }
  return value;
}
