export { AppShell as default } from '@/shell/AppShell'
export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen'
