import { messageInput, routes } from '@printmarket/contract'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useEffect, useEffectEvent, useState } from 'react'
import { api, formWith } from '@/data/api'
import { appendMessage, useMessages } from '@/data/messages'
import { refresh } from '@/data/queries'
import { type PickedFile, pickPhoto } from '@/platform/pick-file'

const PHOTO_PX = 1600

type Photo = PickedFile & { imageId?: string }
/** A send whose outcome is not yet known. Sending the same thing again reuses its id. */
type Attempt = { clientId: string; text: string; photo?: Blob }
/** What outlives the screen. */
export type SavedDraft = { text: string; attempt?: Omit<Attempt, 'photo'> }

export type Draft = {
  text: string
  photo: Photo | undefined
  error: Error | null
  sending: boolean
  type: (text: string) => void
  attach: () => void
  detach: () => void
  send: () => void
}

/** The message box's contents. They leave it only once the message is in the thread. */
export function useDraft(
  threadId: string,
  saved: SavedDraft | null,
  save: (draft: SavedDraft) => void,
): Draft {
  const queryClient = useQueryClient()
  const [text, setText] = useState(saved?.text ?? '')
  const [photo, setPhoto] = useState<Photo>()
  const [attempt, setAttempt] = useState<Attempt | undefined>(saved?.attempt)

  async function upload(chosen: Photo): Promise<string> {
    const form = formWith(routes.uploadChatImage, chosen)
    const { id } = await api(routes.uploadChatImage, { form })
    setPhoto((now) => (now === chosen ? { ...now, imageId: id } : now))
    return id
  }

  const sending = useMutation({
    async mutationFn({ clientId, text: words }: Attempt) {
      const problem = messageInput.shape.text.safeParse(words).error?.issues[0]
      if (problem) throw new Error(problem.message)
      const imageId = photo && (photo.imageId ?? (await upload(photo)))
      const message = await api(routes.sendMessage, {
        id: threadId,
        body: { clientId, text: words, imageId },
      })
      if (!appendMessage(queryClient, message)) await refresh(queryClient, [routes.listMessages])
      void refresh(queryClient, [routes.listThreads, routes.getThread])
      return message
    },
  })
  const picking = useMutation({
    mutationFn: () => pickPhoto({ maxPx: PHOTO_PX }),
    onSuccess: (picked) => picked && setPhoto(picked),
  })

  // The socket can bring the message though the reply was lost, and that settles it just as well.
  const { data: messages = [] } = useMessages(threadId)
  const arrived = [sending.data, ...messages].some(
    (message) => message && message.clientId === attempt?.clientId,
  )
  if (attempt && arrived) {
    setAttempt(undefined)
    if (text.startsWith(attempt.text)) setText(text.slice(attempt.text.length).trimStart())
    if (photo?.blob === attempt.photo) setPhoto(undefined)
  }

  const keep = useEffectEvent(save)
  useEffect(() => {
    keep({ text, attempt: attempt && { clientId: attempt.clientId, text: attempt.text } })
  }, [text, attempt])

  const unsettled = attempt !== undefined
  return {
    text,
    photo,
    error: picking.error ?? (unsettled ? sending.error : null),
    sending: unsettled && sending.isPending,
    type(typed) {
      setText(typed)
      // Words typed again into an emptied box are a new message.
      if (typed === '' && !sending.isPending) setAttempt(undefined)
    },
    attach: () => picking.mutate(),
    detach() {
      setPhoto(undefined)
      if (sending.isError) sending.reset()
    },
    send() {
      if ((unsettled && sending.isPending) || (!text.trim() && !photo)) return
      const isRetry = attempt?.text === text && attempt.photo === photo?.blob
      const next = isRetry ? attempt : { clientId: randomUUID(), text, photo: photo?.blob }
      setAttempt(next)
      picking.reset()
      sending.mutate(next)
    },
  }
}
