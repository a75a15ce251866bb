import { z } from 'zod';
import type { Day } from '../values/day';

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** As app.config.ts declares them. On iOS one widget comes in three sizes. */
export const IOS_WIDGET = 'Spending';
export const ANDROID_WIDGETS = {
  small: 'SpendingSmall',
  medium: 'SpendingMedium',
  large: 'SpendingLarge',
};

const figuresSchema = z.object({
  ledger: z.string(),
  streak: z.string(),
  period: z.string(),
  spent: z.string(),
  /** A widget cannot measure text, so the size at which `spent` fits comes with it. */
  spentSize: z.number(),
  /** From 0 to 1. Absent when there is no bar to draw. */
  used: z.number().optional(),
  left: z.string(),
  budget: z.string(),
  categories: z.array(
    z.object({ name: z.string(), spent: z.string(), share: z.number().optional() }),
  ),
});
export type WidgetFigures = z.infer<typeof figuresSchema>;

const faceSchema = z.object({
  fill: z.string(),
  /** The route that a tap opens. */
  route: z.string(),
  spoken: z.string(),
  content: figuresSchema.or(z.object({ title: z.string(), hint: z.string() })),
});
export type WidgetFace = z.infer<typeof faceSchema>;

const frameSchema = z.object({
  from: z.string(),
  small: faceSchema,
  medium: faceSchema,
  large: faceSchema,
});
export type WidgetFrame = z.infer<typeof frameSchema>;

/**
 * All that the widgets know: finished words for today, and for each later day on which they change.
 * It holds no null, which iOS cannot store for a widget.
 */
export const snapshotSchema = z.tuple([frameSchema], frameSchema);
export type WidgetSnapshot = z.infer<typeof snapshotSchema>;

export const frameOn = (snapshot: WidgetSnapshot, day: Day): WidgetFrame =>
  snapshot.filter(({ from }) => from <= day).at(-1) ?? snapshot[0];

export const frameOf = (from: Day, faceFor: (size: WidgetSize) => WidgetFace): WidgetFrame => ({
  from,
  small: faceFor('small'),
  medium: faceFor('medium'),
  large: faceFor('large'),
});

export const messageFace = (fill: string, title: string, hint: string, route = ''): WidgetFace => ({
  fill,
  route,
  spoken: `${title}. ${hint}`,
  content: { title, hint },
});
