/* The admin's own components. The colour scales come from config/admin_theme.py. */

:root {
  --page-color: white;
  --raised-color: var(--color-base-50);
  --line-color: var(--color-base-200);
  --strong-color: var(--color-base-900);
  --muted-color: var(--color-base-500);
  --link-color: var(--color-primary-700);
  --danger-color: #be2438;
  --warning-color: #8f5200;
  --warning-tint: #fff1dc;
}

:root.dark {
  --page-color: var(--color-base-900);
  --raised-color: #1a1a24;
  --line-color: #2c2c3e;
  --strong-color: white;
  --muted-color: var(--color-base-400);
  --link-color: var(--color-primary-400);
  --danger-color: #ff8590;
  --warning-color: #ffb454;
  --warning-tint: #2e2312;
  color-scheme: dark;
}

/* Layout and text */

.stack {
  display: flex;
  flex-direction: column;
  gap: 24px;
}
.paragraphs {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.buttons,
.badges {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.badges {
  justify-content: flex-end;
}
.muted {
  color: var(--muted-color);
  font-weight: 400;
}
.link {
  color: var(--link-color);
  font-weight: 500;
}
.link:hover {
  text-decoration: underline;
}
.link-columns {
  columns: 22rem;
  line-height: 1.9;
}
.outline-list > li {
  color: var(--strong-color);
  font-weight: 600;
}
.outline-list ul {
  padding-left: 20px;
  color: var(--muted-color);
  font-weight: 400;
  list-style: disc;
}
.page-heading {
  margin-bottom: 20px;
  color: var(--strong-color);
  font-size: 20px;
  font-weight: 700;
}
.explanation {
  padding-left: 10px;
  border-left: 2px solid var(--color-primary-400);
  color: var(--muted-color);
}
.explanation ins {
  color: var(--strong-color);
  text-decoration: none;
}
.notice {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: var(--border-radius);
  background: var(--warning-tint);
  color: var(--warning-color);
}
.progress-note:not(.htmx-request) {
  display: none;
}

/* The field or list to which a publication problem links. */
#content :target {
  outline: 2px solid var(--color-primary-500);
  outline-offset: 2px;
  scroll-margin-top: 120px;
}

/* Tabs */

.case-tabs {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-bottom: 24px;
  padding: 4px;
  border: 1px solid var(--line-color);
  border-radius: 14px;
  background: var(--raised-color);
}
.case-tabs a {
  padding: 8px 11px;
  border-radius: var(--border-radius);
  font-weight: 600;
}
.case-tabs a:hover {
  color: var(--link-color);
}
.case-tabs a[aria-current] {
  background: var(--color-primary-600);
  color: white;
}
.case-tabs > span {
  margin-inline: auto 8px;
}
.panel .case-tabs {
  margin-bottom: 0;
}

/* Panels */

.panel {
  overflow: auto;
  border: 1px solid var(--line-color);
  border-radius: 14px;
  line-height: 1.5;
}
.panel > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 16px;
  background: var(--raised-color);
}
.panel > * + * {
  border-top: 1px solid var(--line-color);
}
.panel h2 {
  color: var(--strong-color);
  font-size: 15px;
  font-weight: 700;
}
.panel strong {
  color: var(--strong-color);
  font-weight: 600;
}
.panel-body {
  padding: 16px;
}
.entry {
  display: grid;
  align-items: start;
  gap: 4px 16px;
  padding: 11px 16px;
  overflow-wrap: anywhere;
}
a.entry:hover,
.tile:hover {
  background: var(--raised-color);
}
.entry img {
  max-width: min(100%, 560px);
  border-radius: var(--border-radius);
}
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.problem .material-symbols-outlined {
  color: var(--danger-color);
  line-height: 21px;
}

@media (width >= 768px) {
  .entry {
    grid-template-columns: minmax(0, 3fr) minmax(0, 7fr) 15rem;
  }
  .problem {
    grid-template-columns: 18px 1fr 1fr;
  }
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 12px;
}
.tile {
  display: flex;
  flex-direction: column;
  padding: 16px;
}
.tile > * {
  border: 0;
}
.tile strong {
  color: var(--link-color);
  font-size: 32px;
  font-weight: 700;
}
.vital-signs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
}
.vital-signs dt {
  color: var(--muted-color);
  font-size: 12px;
}
.vital-signs dd {
  color: var(--strong-color);
  font-weight: 600;
}

/* Reports */

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 12px;
}
.filters > div {
  min-width: 200px;
  margin: 0;
}
.report {
  width: 100%;
  text-align: left;
}
.report thead {
  background: var(--raised-color);
  color: var(--strong-color);
}
.report tbody tr {
  border-top: 1px solid var(--line-color);
}
.report th,
.report td {
  padding: 11px 16px;
}
.report td:first-child {
  overflow-wrap: anywhere;
}
.report .number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.report progress {
  width: 96px;
  height: 6px;
  margin-left: 8px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--line-color);
  vertical-align: middle;
}
.report progress::-webkit-progress-bar {
  background: none;
}
.report progress::-webkit-progress-value {
  background: var(--color-primary-600);
}

/* Forms */

#content textarea {
  min-height: 4.5rem;
  max-height: 32rem;
  field-sizing: content;
}
/* A conflict quotes the stored text, which the editor may copy. */
#content .errorlist li {
  white-space: pre-line;
}
#evidence-group select {
  min-width: 7rem;
}
#id_correct_indexes {
  flex-flow: row wrap;
  gap: 24px;
}
#id_default_topics {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  gap: 12px 24px;
}
#id_default_topics span {
  white-space: normal;
}
#id_default_topics strong {
  display: block;
  color: var(--strong-color);
  font-weight: 600;
}
.submit-bar {
  position: sticky;
  bottom: 0;
  z-index: 40;
  padding: 12px 16px;
  border-top: 1px solid var(--line-color);
  background: var(--page-color);
}
.submit-bar > div {
  display: flex;
  flex-flow: row-reverse wrap;
  gap: 12px;
}
