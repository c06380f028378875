import type { Photo } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Picture, Row, Text, Touchable } from '@/components/kit'
import { t } from '@/lang/i18n'
import { openLink } from '@/utils/links'

/** A customer's photos. The chosen one is shown large, and a tap opens it for zooming. */
const AppraisalPhotos = ({ photos }: { photos: Photo[] }): ReactElement => {
  const [place, setPlace] = useState(0)
  const shown = photos[place]
  if (!shown) {
    return <Text color="muted">{t('appraisals.noPhotos')}</Text>
  }
  return (
    <>
      <Touchable label={t('appraisals.fullSize')} onPress={() => openLink(shown.url)}>
        <Picture uri={shown.url} fit="contain" />
      </Touchable>
      {photos.length > 1 && (
        <Row wrap>
          {photos.map(({ storage_key, thumb_url, position }) => (
            <Touchable
              key={storage_key}
              label={t('appraisals.photo', { number: position + 1, total: photos.length })}
              onPress={() => setPlace(position)}
            >
              <Picture uri={thumb_url} width={60} height={45} />
            </Touchable>
          ))}
        </Row>
      )}
    </>
  )
}

export default AppraisalPhotos
