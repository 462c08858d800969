import { useNavigation, type Href } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useState } from 'react'
import { ask } from './ask'
import { leaveFor } from './Page'

/**
 * Asks before a form with `unsaved` changes is left, by any way back. Returns a function that
 * leaves without the question, for after a save.
 */
export function useLeaveGuard(unsaved: boolean, parent: Href & string): () => void {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState(false)

  usePreventRemove(unsaved && !leaving, ({ data }) => {
    void ask({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      answers: { Discard: 'danger', 'Keep editing': 'plain' },
    }).then((answer) => answer === 'Discard' && navigation.dispatch(data.action))
  })

  useEffect(() => {
    if (leaving) leaveFor(parent)
  }, [leaving, parent])

  return () => setLeaving(true)
}
