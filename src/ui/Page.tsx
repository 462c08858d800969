// The frame of every screen. The dock and the bars below it belong to the shell.
import { router, useFocusEffect, type Href } from 'expo-router'
import { useCallback, useRef, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { focusScreen } from '@/platform/focus'
import { arrival } from '@/platform/moving'
import { Halo } from './Artwork'
import { GlyphButton } from './Button'
import { useCalm } from './motion'
import { themed } from './paint'
import { space } from './tokens'
import { Txt } from './Txt'
import { useShortWindow } from './width'

/** Goes back; after a reload there is no history, so it goes to `parent`. */
export const leaveFor = (parent: Href) =>
  router.canGoBack() ? router.back() : router.replace(parent)

interface PageProps {
  overline: string
  title: string
  /** Shows Back, and names where it leads when there is no history. */
  parent?: Href
  /** Buttons at the end of the header. */
  actions?: ReactNode
  /** Glows from the top of the screen. */
  hue?: string
  /** Spans the window, where other screens keep to a readable column. */
  fullWidth?: boolean
  /** Stays under the thumb and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

export function Page(props: PageProps) {
  const { overline, title, parent, actions, hue, fullWidth, footer, children } = props
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  const calm = useCalm()
  const short = useShortWindow()
  const screen = useRef<View>(null)
  useFocusEffect(useCallback(() => focusScreen(screen.current), []))
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {hue && <Halo hue={hue} />}
      <View
        ref={screen}
        style={[
          styles.column,
          !fullWidth && styles.readable,
          !calm && arrival,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={[styles.header, !!parent && styles.headerWithBack, short && styles.low]}>
          {parent && (
            <GlyphButton label="Back" glyph="arrow-back" onPress={() => leaveFor(parent)} />
          )}
          <View style={styles.titles}>
            <Txt kind="overline" tone="gold" lines={1}>
              {overline}
            </Txt>
            <Txt
              kind={parent ? 'title' : 'hero'}
              role="heading"
              aria-level={1}
              lines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Txt>
          </View>
          {actions}
        </View>
        <View style={styles.body}>{children}</View>
        {footer && <View style={[styles.footer, short && styles.low]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  )
}

/** A page's content when it is not one long list. */
export function PageScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().scroll}>
      {children}
    </ScrollView>
  )
}

const useStyles = themed((paint) => ({
  page: { flex: 1, backgroundColor: paint.page },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readable: { maxWidth: 760 },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  headerWithBack: { paddingLeft: space.xs },
  low: { minHeight: 56, paddingVertical: 0, alignItems: 'center' },
  titles: { flex: 1, minWidth: 0 },
  body: { flex: 1, minHeight: 0 },
  scroll: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm },
  footer: { flexDirection: 'row', gap: space.sm, padding: space.lg, paddingVertical: space.md },
}))
