import { object } from 'yup';
import { removeUnstorableCharacters } from '../text';
import { createStringField } from '../validation/fields';

/** Every stored link has these attributes, in this order, followed by `href`. */
export const LINK_ATTRIBUTES = { target: '_blank', rel: 'noopener noreferrer nofollow' };

const SERIALIZED_LINK = /<a((?: [\w-]+="[^"]*")*)>([^]*?)<\/a>/g;

export function isAllowedLink(href: string): boolean {
  return /^(?:https?:\/\/|mailto:)\S/i.test(href);
}

/** Returns the `href` for an `address` that a user typed, with or without a scheme, or null when it is not allowed. */
export function parseLinkAddress(address: string): string | null {
  const text = address.trim();
  if (/\s/.test(text)) return null;
  if (isAllowedLink(text)) return text;
  if (/^[^@:/]+@[^@:/.]+\.[^@:/]+$/.test(text)) return `mailto:${text}`;
  return /^[^@:/.]+\.[^@:/?#]+(?::\d+)?(?:[/?#]|$)/.test(text) ? `https://${text}` : null;
}

export const linkFormSchema = object({
  address: createStringField('link_invalid', (address) => parseLinkAddress(address) !== null),
});

/**
 * Turns the `html` that an editor serialized into its stored form, which the server's sanitizer leaves unchanged.
 * A pasted link keeps attributes of its source page, and TenTap accepts schemes such as `tel:`.
 */
export function normalizeEditorHtml(html: string): string {
  const { target, rel } = LINK_ATTRIBUTES;
  return removeUnstorableCharacters(html).replace(SERIALIZED_LINK, (_link, attributes: string, content: string) => {
    const href = / href="([^"]*)"/.exec(attributes)?.[1] ?? '';
    return isAllowedLink(href) ? `<a target="${target}" rel="${rel}" href="${href}">${content}</a>` : content;
  });
}
