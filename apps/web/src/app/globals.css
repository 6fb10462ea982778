@import "tailwindcss" source("..");

@custom-variant stacked {
  @media (width < 48rem) {
    &:where([data-stacks="true"], [data-stacks="true"] *) {
      @slot;
    }
  }
}

@theme {
  --color-*: initial;
  --color-background: var(--background);
  --color-card: var(--surface);
  --color-foreground: var(--onSurface);
  --color-muted: var(--surfaceVariant);
  --color-muted-foreground: var(--onSurfaceVariant);
  --color-primary: var(--primary);
  --color-primary-foreground: var(--onPrimary);
  --color-border: var(--outlineVariant);
  --color-input: var(--outline);
  --color-danger: var(--error);
  --color-good: var(--good);
  --color-caution: var(--caution);
  --color-brand: var(--redWine);
  --color-shade: var(--backdrop);
  --font-display: Fraunces, serif;
  --font-sans: Inter, sans-serif;
}

@layer base {
  * {
    @apply border-border outline-offset-2 outline-primary;
  }
  :focus-visible {
    @apply outline-2;
  }
  body {
    @apply bg-background text-sm text-foreground antialiased;
  }
}

@utility link {
  @apply font-medium text-primary underline decoration-primary/20 underline-offset-2 hover:decoration-primary;
}
