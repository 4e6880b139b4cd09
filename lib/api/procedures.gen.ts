// Generated from server/openapi.json by `npm run generate`. Do not edit.

import type { Mutation, Query, Schemas } from './procedure-types'

export type Procedures = {
  audit: {
    list: Query<Schemas['audit.list.input'], 'audit.list'>
    listEntryHistory: Query<Schemas['audit.listEntryHistory.input'], 'audit.listEntryHistory'>
  }
  check: {
    list: Query<Schemas['check.list.input'], 'check.list'>
    getCounts: Query<Schemas['check.getCounts.input'], 'check.getCounts'>
    getCoverage: Query<Schemas['check.getCoverage.input'], 'check.getCoverage'>
    inspectEntry: Query<Schemas['check.inspectEntry.input'], 'check.inspectEntry'>
    confirmAmount: Mutation<Schemas['check.confirmAmount.input'], 'check.confirmAmount'>
    markNoActivity: Mutation<Schemas['check.markNoActivity.input'], 'check.markNoActivity'>
    unmarkNoActivity: Mutation<Schemas['check.unmarkNoActivity.input'], 'check.unmarkNoActivity'>
  }
  dashboard: {
    get: Query<Schemas['dashboard.get.input'], 'dashboard.get'>
  }
  disclosures: {
    get: Query<Schemas['disclosures.get.input'], 'disclosures.get'>
    update: Mutation<Schemas['disclosures.update.input'], 'disclosures.update'>
  }
  deletionRequest: {
    getCurrent: Query<void, 'deletionRequest.getCurrent'>
    create: Mutation<void, 'deletionRequest.create'>
  }
  entry: {
    list: Query<Schemas['entry.list.input'], 'entry.list'>
    listRecent: Query<void, 'entry.listRecent'>
    get: Query<Schemas['entry.get.input'], 'entry.get'>
    create: Mutation<Schemas['entry.create.input'], 'entry.create'>
    update: Mutation<Schemas['entry.update.input'], 'entry.update'>
    delete: Mutation<Schemas['entry.delete.input'], 'entry.delete'>
  }
  facility: {
    list: Query<Schemas['facility.list.input'], 'facility.list'>
    get: Query<Schemas['facility.get.input'], 'facility.get'>
    create: Mutation<Schemas['facility.create.input'], 'facility.create'>
    update: Mutation<Schemas['facility.update.input'], 'facility.update'>
    archive: Mutation<Schemas['facility.archive.input'], 'facility.archive'>
    restore: Mutation<Schemas['facility.restore.input'], 'facility.restore'>
    delete: Mutation<Schemas['facility.delete.input'], 'facility.delete'>
  }
  factor: {
    list: Query<Schemas['factor.list.input'], 'factor.list'>
    listCompany: Query<void, 'factor.listCompany'>
    listLibraryChanges: Query<Schemas['factor.listLibraryChanges.input'], 'factor.listLibraryChanges'>
    create: Mutation<Schemas['factor.create.input'], 'factor.create'>
    archive: Mutation<Schemas['factor.archive.input'], 'factor.archive'>
  }
  gwpSet: {
    list: Query<void, 'gwpSet.list'>
  }
  import: {
    list: Query<Schemas['import.list.input'], 'import.list'>
    get: Query<Schemas['import.get.input'], 'import.get'>
    commit: Mutation<Schemas['import.commit.input'], 'import.commit'>
    undo: Mutation<Schemas['import.undo.input'], 'import.undo'>
  }
  member: {
    list: Query<void, 'member.list'>
    update: Mutation<Schemas['member.update.input'], 'member.update'>
  }
  period: {
    list: Query<void, 'period.list'>
    create: Mutation<Schemas['period.create.input'], 'period.create'>
    update: Mutation<Schemas['period.update.input'], 'period.update'>
    reopen: Mutation<Schemas['period.reopen.input'], 'period.reopen'>
  }
  report: {
    list: Query<Schemas['report.list.input'], 'report.list'>
    get: Query<Schemas['report.get.input'], 'report.get'>
    generate: Mutation<Schemas['report.generate.input'], 'report.generate'>
    submit: Mutation<Schemas['report.submit.input'], 'report.submit'>
    approve: Mutation<Schemas['report.approve.input'], 'report.approve'>
    reject: Mutation<Schemas['report.reject.input'], 'report.reject'>
  }
  target: {
    get: Query<void, 'target.get'>
    set: Mutation<Schemas['target.set.input'], 'target.set'>
    delete: Mutation<void, 'target.delete'>
  }
  user: {
    getCurrent: Query<void, 'user.getCurrent'>
    changePassword: Mutation<Schemas['user.changePassword.input'], 'user.changePassword'>
  }
}
