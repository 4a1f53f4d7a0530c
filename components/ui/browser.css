#root {
	/* No last word alone on its line, and underlines clear of the letters. */
	text-wrap-style: pretty;
	text-underline-offset: 0.22em;
}

::selection {
	background: #80808080;
}

/* Two rings, so that one of them shows on black and on white. */
#root :focus-visible:not(input) {
	outline: 2px solid #fff;
	outline-offset: 2px;
	box-shadow: 0 0 0 6px #000;
}

#root [data-testid="scroll-area"]:focus-visible {
	outline: 2px solid #808080;
	outline-offset: -2px;
	box-shadow: none;
}

[data-testid="scroll-area"] {
	scroll-padding-block: 16px;
}
