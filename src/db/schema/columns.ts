// Column shapes that several tables share.
import { integer, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core'

export const id = () => text().primaryKey()
export const flag = () => integer({ mode: 'boolean' }).notNull()
export const whole = () => integer().notNull()
export const words = () => text().notNull()

/** A reference whose row goes when its parent does. */
export const ownedBy = (parent: () => AnySQLiteColumn) =>
  text().notNull().references(parent, { onDelete: 'cascade' })
