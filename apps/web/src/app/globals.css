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
  --color-background: light-dark(#fbf7f4, #1b1919);
  --color-card: light-dark(#ffffff, #282425);
  --color-foreground: light-dark(#211a1b, #ede5e5);
  --color-muted: light-dark(#f2efeb, #333030);
  --color-muted-foreground: light-dark(#5e5052, #c9babc);
  --color-primary: light-dark(#6a1b31, #e2a1b1);
  --color-primary-foreground: light-dark(#ffffff, #3d0a19);
  --color-border: light-dark(#e7dcda, #433a3c);
  --color-input: light-dark(#948587, #8a7b7e);
  --color-danger: light-dark(#a3251b, #ffb0a5);
  --color-good: light-dark(#1f6142, #9ad8b3);
  --color-caution: light-dark(#73500a, #ebc878);
  --color-brand: #9a2743;
  --color-shade: rgb(20 10 12 / 0.55);
  --font-display: Fraunces, serif;
  --font-sans: Inter, sans-serif;
}

@layer base {
  :root {
    color-scheme: light dark;
  }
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
