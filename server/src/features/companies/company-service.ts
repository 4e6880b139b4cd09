import { eq, getTableColumns } from 'drizzle-orm'
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client'
import { companies, memberships } from '../../db/schema'
import { requireFound } from '../../lib/domain-error'

export type Company = typeof companies.$inferSelect

export function createCompany(
  database: Queryable,
  company: Pick<Company, 'name' | 'country'>,
): Promise<Company> {
  return database.insert(companies).values(company).returning().then(getOnlyRow)
}

export async function getCompany(database: Queryable, companyId: string): Promise<Company> {
  const [company] = await database.select().from(companies).where(eq(companies.id, companyId))
  return requireFound(company, 'Company', companyId)
}

export function listCompanies(database: Queryable): Promise<(Company & { memberCount: number })[]> {
  return database
    .select({
      ...getTableColumns(companies),
      memberCount: database.$count(memberships, eq(memberships.companyId, companies.id)),
    })
    .from(companies)
    .orderBy(companies.name, companies.id)
}

/**
 * Serialises changes whose rule spans several of a company's rows, such as overlapping periods or
 * the last admin. A transaction that also locks periods takes this lock first.
 */
export async function lockCompany(transaction: Transaction, companyId: string): Promise<Company> {
  const [company] = await transaction
    .select()
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update')
  return requireFound(company, 'Company', companyId)
}
