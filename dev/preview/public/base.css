@import '/fonts/roboto/400.css';
@import '/fonts/roboto/500.css';
@import '/fonts/roboto/600.css';
@import '/fonts/roboto/700.css';

@font-face {
  font-family: Ionicons;
  src: url('/fonts/ionicons/Ionicons.ttf');
}

.page-message {
  margin: auto;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
  color: #121820;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
