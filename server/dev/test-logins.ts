export const TEST_LOGIN_PASSWORD = 'scopebook-demo'

/** The accounts that the development server seeds. */
export const TEST_LOGINS = {
  admin: { email: 'anna@nordvik.example', fullName: 'Anna Lindqvist', role: 'Admin' },
  secondAdmin: { email: 'jonas@nordvik.example', fullName: 'Jonas Weber', role: 'Admin' },
  editor: { email: 'marek@nordvik.example', fullName: 'Marek Kowalczyk', role: 'Editor' },
  viewerWithExport: {
    email: 'sophie@nordvik.example',
    fullName: 'Sophie Moreau',
    role: 'Viewer with export',
  },
  viewer: { email: 'pieter@nordvik.example', fullName: 'Pieter de Vries', role: 'Viewer' },
  unlinked: { email: 'unlinked@nordvik.example', fullName: 'Elin Haugen', role: 'No company' },
  disabled: { email: 'disabled@nordvik.example', fullName: 'Tomas Novak', role: 'Disabled' },
  emptyCompanyAdmin: {
    email: 'admin@newco.example',
    fullName: 'Clara Rossi',
    role: 'Admin of an empty company',
  },
} as const
