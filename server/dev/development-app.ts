import cors from 'cors'
import express, { type Express } from 'express'
import { createHttpApp } from '../src/api/http-app'
import type { Dependencies } from '../src/dependencies'
import { createFaultRouter } from './faults'

/** The real API behind CORS, which the browser preview needs, and the fault switches. */
export function createDevelopmentApp(dependencies: Dependencies): Express {
  return express()
    .use(cors({ exposedHeaders: ['Content-Disposition'], maxAge: 600 }))
    .use(createFaultRouter())
    .use(createHttpApp(dependencies))
}
