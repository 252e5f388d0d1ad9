import {
  CamelCasePlugin,
  type KyselyConfig,
  type PluginTransformQueryArgs,
  PostgresDialect,
  type PostgresPool,
  PostgresQueryCompiler,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely'

/** Renames the columns of rows, and leaves queries to the compiler: copying each one's tree cost a tenth of a request. */
class CamelCaseRows extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node
  }

  columnOf(name: string): string {
    return this.snakeCase(name)
  }
}

const names = new CamelCaseRows({ maintainNestedObjectKeys: true })

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(names.columnOf(name))
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler()
  }
}

/** PostgreSQL, with names in camel case in the code and in snake case in the database. */
export function dialectOn(pool: PostgresPool): KyselyConfig {
  return { dialect: new SnakeCaseDialect({ pool }), plugins: [names] }
}
