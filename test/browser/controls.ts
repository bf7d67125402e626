import type {Phone} from './openPhone';

export type Screen = Pick<Phone, 'page' | 't'>;
/** A translation key and its values. */
type Message = Parameters<Phone['t']>;

/** The last match is the one in the topmost sheet or screen. */
export function getButton({page, t}: Screen, ...message: Message) {
  return page.getByRole('button', {name: t(...message), exact: true}).last();
}

export function getText({page, t}: Screen, ...message: Message) {
  return page
    .getByText(t(...message), {exact: true})
    .filter({visible: true})
    .last();
}

export function waitForText({page}: Screen, text: string) {
  return page.getByText(text).filter({visible: true}).first().waitFor();
}
