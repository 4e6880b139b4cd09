import type { operations } from '@/lib/api/openapi.gen'
import type { Schemas } from '@/lib/api/types'

type PreviewFields = operations['previewImport']['requestBody']['content']['multipart/form-data']

export type Mapping = NonNullable<PreviewFields['mapping']>
export type Preview = Schemas['ImportPreview']
export type Question = Schemas['ImportQuestion']
/** A question that is answered by picking one option. */
export type ChoiceQuestion = Exclude<Question, { type: 'columns' }>
