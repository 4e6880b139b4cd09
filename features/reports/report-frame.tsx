import type { ReactElement } from 'react'
import { QueryContent } from '@/components/data/query-content'
import { StackScreen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useRouteReport, type Report } from './use-reports'

interface ReportFrameProps {
  /** Shown until the report has loaded. */
  title: string
  children: (report: Report, query: ReturnType<typeof useRouteReport>) => ReactElement
}

/** Renders a screen about the route's report, or else its skeleton or error. */
export function ReportFrame({ title, children }: ReportFrameProps): ReactElement {
  const query = useRouteReport()
  if (query.data) return children(query.data, query)
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  )
}
