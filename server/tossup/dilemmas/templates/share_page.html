{% set title = dilemma.text if dilemma else texts.gone_title %}
{% set description = dilemma.labels | join(" · ") if dilemma else texts.tagline %}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="theme-color" content="#0A5C55" />
    <meta name="description" content="{{ description }}" />
    <meta property="og:site_name" content="Tossup" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ description }}" />
    <meta property="og:url" content="{{ url }}" />
    <meta name="twitter:card" content="summary" />
    <title>{{ title }} · Tossup</title>
    <style>
      {% include "share_page.css" %}
    </style>
  </head>
  <body>
    <header>
      {% include "wordmark.svg" %}
      <p>{{ texts.tagline }}</p>
    </header>
    <main>
      {% if dilemma %}
      <p class="status">{{ texts.open_status if dilemma.is_open else texts.closed_status }}</p>
      <h1 dir="auto">{{ dilemma.text }}</h1>
      <ul>
        {% for label in dilemma.labels %}
        <li><a class="option" dir="auto" href="{{ dilemma.app_url }}">{{ label }}</a></li>
        {% endfor %}
      </ul>
      <p class="hint">{{ texts.open_hint if dilemma.is_open else texts.closed_hint }}</p>
      <a class="button" href="{{ dilemma.app_url }}">{{ texts.open_app }}</a>
      {% else %}
      <h1>{{ texts.gone_title }}</h1>
      <p>{{ texts.gone_hint }}</p>
      <a class="button" href="tossup://">{{ texts.open_app }}</a>
      {% endif %}
    </main>
    <footer>{{ texts.age_note }}</footer>
  </body>
</html>
