import { openMemoryConnection } from "../../../dev/node/connection";

class NativeDatabase {
  async initAsync() {
    this.connection = await openMemoryConnection();
  }

  async execAsync(source) {
    await this.connection.execAsync(source);
  }

  async prepareAsync(statement, source) {
    statement.source = source;
  }
}

class NativeStatement {
  async runAsync({ connection }, parametersByIndex) {
    this.rows = await connection.getAllAsync(
      this.source,
      Object.values(parametersByIndex),
    );
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }

  async getAllAsync() {
    return this.rows.slice(1).map(Object.values);
  }

  async getColumnNamesAsync() {
    return Object.keys(this.rows[0] ?? {});
  }

  async finalizeAsync() {}
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: jest.fn(),
};
