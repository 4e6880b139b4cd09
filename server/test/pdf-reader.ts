import { extractText } from 'unpdf'

/** Downloads a report's PDF, and returns its text with each run of white space as one space. */
export async function downloadReportPdf(client, { id }) {
  const response = await client.get(`/reports/${id}/pdf`).expect(200)
  const { text } = await extractText(new Uint8Array(response.body))
  const pages = text.map((pageText) => pageText.replace(/\s+/g, ' '))
  return { headers: response.headers, bytes: response.body, pages, text: pages.join(' ') }
}
