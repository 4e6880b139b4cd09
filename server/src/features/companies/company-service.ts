import { eq } from 'drizzle-orm'
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client'
import { companies } from '../../db/schema'
import { requireFound } from '../../lib/domain-error'

export type Company = typeof companies.$inferSelect

export function createCompany(
  database: Queryable,
  company: Pick<Company, 'name' | 'country'>,
): Promise<Company> {
  return database.insert(companies).values(company).returning().then(getOnlyRow)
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
