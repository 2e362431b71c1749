{% if vital_signs %}
  <dl class="vital-signs">
    <div><dt>Heart rate</dt><dd>{{ vital_signs.heartRate }}/min</dd></div>
    <div><dt>Blood pressure</dt><dd>{{ vital_signs.systolicPressure }}/{{ vital_signs.diastolicPressure }} mmHg</dd></div>
    <div><dt>Respiratory rate</dt><dd>{{ vital_signs.respiratoryRate }}/min</dd></div>
    <div><dt>Saturation</dt><dd>{{ vital_signs.oxygenSaturation }}%</dd></div>
    <div><dt>Temperature</dt><dd>{{ vital_signs.temperature }} °C</dd></div>
  </dl>
{% endif %}
