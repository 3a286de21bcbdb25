import { Injectable, Logger, type OnApplicationShutdown } from "@nestjs/common";
import pg from "pg";
import { Configuration } from "../configuration/configuration.js";
import { DatabaseUnavailableException } from "./database.exceptions.js";

/** Runs SQL, either on the pool or inside a transaction. */
export interface Queryable {
	query<Row extends object = object>(sql: string, values?: unknown[]): Promise<Row[]>;
}

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQLSTATE = /^(08|53|57)/;

@Injectable()
export class DatabaseService implements Queryable, OnApplicationShutdown {
	private readonly logger = new Logger(DatabaseService.name);
	private readonly pool: pg.Pool;

	constructor(configuration: Configuration) {
		this.pool = new pg.Pool({
			connectionString: configuration.DATABASE_URL,
			connectionTimeoutMillis: 5000,
			query_timeout: 60_000,
			keepAlive: true,
		});
		// Without both listeners, a dropped connection (in use or idle) would end the process.
		this.pool.on("connect", (client) => {
			client.on("error", (error) => this.logger.warn(`Connection lost: ${error.message}`));
		});
		this.pool.on("error", () => this.logger.warn("Removed an idle connection from the pool"));
	}

	query<Row extends object = object>(sql: string, values?: unknown[]): Promise<Row[]> {
		return this.useConnection((connection) => connection.query<Row>(sql, values));
	}

	/** Runs a statement that always returns a row, such as an upsert or an aggregate. */
	async queryOne<Row extends object>(sql: string, values?: unknown[]): Promise<Row> {
		const [row] = await this.query<Row>(sql, values);
		if (!row) {
			throw new Error(`Expected one row, received none from: ${sql}`);
		}
		return row;
	}

	/** Commits when `work` resolves, and rolls back when it rejects. */
	runTransaction<T>(work: (transaction: Queryable) => Promise<T>): Promise<T> {
		return this.useConnection(async (connection) => {
			await connection.query("BEGIN");
			const result = await work(connection);
			await connection.query("COMMIT");
			return result;
		});
	}

	async onApplicationShutdown(): Promise<void> {
		await this.pool.end();
	}

	private async useConnection<T>(work: (connection: Queryable) => Promise<T>): Promise<T> {
		const client = await this.pool.connect().catch((error: unknown) => {
			throw new DatabaseUnavailableException(error);
		});
		try {
			const result = await work({ query: (sql, values) => runQuery(client, sql, values) });
			client.release();
			return result;
		} catch (error) {
			// Destroying the connection rolls back its open transaction, even during an outage.
			client.release(true);
			throw error;
		}
	}
}

async function runQuery<Row extends object>(
	client: pg.PoolClient,
	sql: string,
	values?: unknown[],
): Promise<Row[]> {
	try {
		return (await client.query<Row>(sql, values)).rows;
	} catch (error) {
		const isStatementError =
			error instanceof pg.DatabaseError && !OUTAGE_SQLSTATE.test(error.code ?? "");
		throw isStatementError ? error : new DatabaseUnavailableException(error);
	}
}
