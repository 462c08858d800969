// Draws a card at any width. The preview, the saved picture and a list's miniature are all this.
import { LinearGradient } from 'expo-linear-gradient'
import { memo, useId, useMemo } from 'react'
import { Image, StyleSheet, Text, View } from 'react-native'
import Svg, { Defs, LinearGradient as Linear, Path, RadialGradient, Stop } from 'react-native-svg'
import folded from '@assets/card/folded.jpg'
import scorched from '@assets/card/scorched.jpg'
import slate from '@assets/card/slate.jpg'
import stained from '@assets/card/stained.jpg'
import { tint } from '@/lib/colors'
import type { Words } from './blocks'
import { composeCard, composeMiniature } from './compose'
import type { CardContent } from './content'
import { useFaces } from './fonts'
import { baselineDrop } from './lettering'
import { LOOKS } from './looks'
import { CARD, type Mark } from './pen'

const SHEETS = { folded, scorched, stained }
/** How much of the system's own colour lies over the ground's texture. */
const WASH = { dark: 0.66, parchment: 0.3 }

export interface CardProps {
  content: CardContent
  width: number
  miniature?: boolean
  /** Called once the fonts and the ground are drawn, or with the reason they cannot be. */
  onDrawn?: (error?: unknown) => void
}

function Marks({ marks, ...size }: { marks: Mark[]; width: number; height: number }) {
  const prefix = useId().replace(/\W/g, '')
  const drawn = marks.filter(({ d }) => d !== '')
  return (
    <Svg {...size} viewBox={`0 0 ${CARD.width} ${CARD.height}`} style={StyleSheet.absoluteFill}>
      <Defs>
        {drawn.map(({ fade, fill }, at) => {
          if (!fade) return null
          const stops = [0, 1].map((offset) => (
            <Stop key={offset} offset={offset} stopColor={fill} stopOpacity={1 - offset} />
          ))
          return fade === 'out' ? (
            <RadialGradient key={at} id={prefix + at}>
              {stops}
            </RadialGradient>
          ) : (
            <Linear key={at} id={prefix + at} x1="0" y1="0" x2="0" y2="1">
              {stops}
            </Linear>
          )
        })}
      </Defs>
      {drawn.map(({ fade, fill = 'none', weight, dash, ...path }, at) => (
        <Path
          key={at}
          {...path}
          fill={fade ? `url(#${prefix + at})` : fill}
          strokeWidth={weight}
          strokeDasharray={dash}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  )
}

/** A line in a box wider and taller than it can need, so that no platform wraps or clips it. */
function Line({ words, scale }: { words: Words; scale: number }) {
  const { text, face, size, spacing, color, x, anchor, baseline } = words
  const room = CARD.width * 2
  const lineHeight = size * 1.7
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.line,
        {
          left: (x - (anchor === 'right' ? room : anchor === 'center' ? room / 2 : 0)) * scale,
          top: (baseline - baselineDrop(words) - lineHeight / 2) * scale,
          width: room * scale,
          color,
          fontFamily: face,
          fontSize: size * scale,
          lineHeight: lineHeight * scale,
          letterSpacing: spacing && spacing * scale,
          textAlign: anchor ?? 'left',
        },
      ]}
    >
      {text}
    </Text>
  )
}

export const Card = memo(function Card({ content, width, miniature, onDrawn }: CardProps) {
  const { words, marks } = useMemo(
    () => (miniature ? composeMiniature(content) : composeCard(content)),
    [content, miniature],
  )
  const fonts = useFaces(words.map(({ face }) => face))
  const { system, finish } = content
  const { sheet, [finish]: inks } = LOOKS[system]
  const scale = width / CARD.width
  const size = { width, height: CARD.height * scale }
  const wash = (color: string) => tint(color, WASH[finish])

  return (
    <View style={[styles.card, size, { backgroundColor: inks.ground }]}>
      {(fonts.ready || !!fonts.error) && (
        <Image
          source={finish === 'dark' ? slate : SHEETS[sheet]}
          fadeDuration={0}
          style={size}
          onLoad={() => onDrawn?.(fonts.error)}
          onError={() => onDrawn?.(new Error('The card’s paper could not be read.'))}
        />
      )}
      <LinearGradient
        colors={[wash(inks.edge), wash(inks.ground), wash(inks.ground), wash(inks.edge)]}
        locations={[0, 0.25, 0.6, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Marks marks={marks} {...size} />
      {(fonts.ready || !!fonts.error) &&
        words.map((each, at) => <Line key={at} words={each} scale={scale} />)}
    </View>
  )
})

const styles = StyleSheet.create({
  card: { overflow: 'hidden', pointerEvents: 'none' },
  line: { position: 'absolute', includeFontPadding: false },
})
