#widgets {
  display: grid;
  gap: 12px;
}
.widget {
  display: flex;
  gap: 20px;
  width: 338px;
  height: 158px;
  padding: 14px;
  border-radius: 24px;
  font-size: 13px;
  font-weight: 400;
  line-height: 1.25;
  text-align: left;
}
.widget.small {
  width: 158px;
}
.widget.large {
  flex-direction: column;
  height: 354px;
}
.widget span {
  display: block;
}
.widget > span {
  flex: 1;
  align-self: stretch;
  min-width: 0;
  white-space: nowrap;
}
.widget .summary {
  display: flex;
  flex-direction: column;
}
.widget.large .summary {
  flex: 0 0 130px;
}
.widget .categories {
  display: flex;
  flex-direction: column;
  gap: 8px;
  font-size: 12px;
}
.widget .categories:empty {
  display: none;
}
.widget .message {
  align-content: center;
  white-space: normal;
}
.widget .ends {
  display: flex;
  gap: 6px;
  margin-bottom: auto;
}
.widget .start {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}
.widget .strong {
  font-weight: 600;
}
.widget .fine {
  font-size: 11px;
}
.widget progress {
  display: block;
  width: 100%;
  height: 4px;
  margin: 4px 0;
  overflow: hidden;
  border-radius: 2px;
}
.widget ::-webkit-progress-bar {
  background: #ffffff47;
}
.widget ::-webkit-progress-value {
  background: #fff;
}
