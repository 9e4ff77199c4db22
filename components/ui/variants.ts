import { tva } from '@gluestack-ui/utils/nativewind-utils';

/** `tva` without its merging, which takes the tokens `text-title` and `text-ink` for rivals. */
export const variants: typeof tva = (options) => tva(options, { twMerge: false });
